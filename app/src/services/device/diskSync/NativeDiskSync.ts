import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  /** The path starts at the folder where the platform keeps the app's databases. */
  syncDatabaseFile(path: string): Promise<void>;
}

export default TurboModuleRegistry.get<Spec>('DiskSync');
