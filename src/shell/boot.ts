import { followOtherTabs, start } from './start';

followOtherTabs();
void start();
