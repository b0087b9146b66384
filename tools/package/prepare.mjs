// npm runs `prepare` after every install in a clone as well as when it packs one, and it is
// the only script that a git install runs before packing. Plain JavaScript, since nothing may be installed yet.
import {execSync} from 'node:child_process';

// npm sets the first only for a package that it is about to pack or link.
const {
  npm_package_resolved: packing,
  npm_config_dry_run: _dryRun,
  npm_config_global: _global,
  ...env
} = process.env;

if (packing) {
  // Standard output is left to `npm pack`, which prints the tarball's name there.
  execSync('npm run -s setup && npm run -s build && npm run -s build:server', {
    env,
    stdio: ['ignore', 2, 2],
  });
}
