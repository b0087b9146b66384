import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {BookRoutes} from './routes';

export const Stack = createNativeStackNavigator<BookRoutes>();
