export {PinMap} from './PinMap';
export {PinPicker} from './PinPicker';
export {PinPreview} from './PinPreview';
export type {MapFrame, MapPin} from './types';
