// Gradle and Xcode run this before each build.
import {spawnSync} from 'node:child_process';
import {planBuild} from './buildPlan';
import {rootDir} from './paths';

try {
  const flags = planBuild(process.argv.slice(2), process.env);
  const {status} = spawnSync('npm', ['run', 'map:pack', '--', ...flags], {
    cwd: rootDir,
    stdio: 'inherit',
    shell: process.platform === 'win32',
  });
  process.exitCode = status ?? 1;
} catch (error) {
  // Xcode lists a line that starts like this among the build's errors.
  console.error(`error: ${(error as Error).message}`);
  process.exitCode = 1;
}
