const NOT_FOR_PHONES = [
  /\/(app|core)\/src\/(.*\/)?testing\//,
  /\.test\.\w+$/,
  /\.web\.\w+$/,
  /\/app\/web\//,
  /\/node_modules\/(react-native-web|react-dom|maplibre-gl|idb-keyval)\//,
];

/** The innermost package that holds a file, if any. */
const packageOf = (file: string) =>
  /.*\/node_modules\/((?:@[^/]+\/)?[^/]+)\//.exec(file)?.[1];

interface Bundle {
  /** The paths of the bundled files. */
  sources: string[];
  /** The names of the libraries linked on the bundle's platform. */
  linked: string[];
  hasNativeCode(packageName: string): boolean;
}

/** What is in a release bundle and must not be, as sentences. */
export function bundleFaults({
  sources,
  linked,
  hasNativeCode,
}: Bundle): string[] {
  const files = sources.map(file => file.replaceAll('\\', '/'));
  const packages = new Set(files.flatMap(file => packageOf(file) ?? []));
  return [
    ...files
      .filter(file => NOT_FOR_PHONES.some(pattern => pattern.test(file)))
      .map(file => `${file} is for tests or browsers`),
    // Such a library builds without complaint, and crashes the app when it is imported.
    ...[...packages]
      .filter(name => hasNativeCode(name) && !linked.includes(name))
      .map(name => `${name} is bundled, but its native code is not linked`),
  ];
}
