import { device } from './device';
import { Journal } from './journal';

export const journal = new Journal(device);
