import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  /** A relative path starts at the folder where the platform keeps the app's databases. */
  syncFile(path: string): Promise<void>;
}

export default TurboModuleRegistry.get<Spec>('DiskSync');
