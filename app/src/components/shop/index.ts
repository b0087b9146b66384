export {categoryIcon} from './categoryIcon';
export {HoursTable} from './HoursTable';
export {useHoursWords, type OpenLine} from './hoursWords';
export {ShopCard} from './ShopCard';
export {ShopHeading} from './ShopHeading';
export {ShopLogo} from './ShopLogo';
