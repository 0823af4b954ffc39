import common from './common.json';
import home from './home.json';
import receipt from './receipt.json';
import transfer from './transfer.json';
import welcome from './welcome.json';

export const portuguese = {
  ...common,
  ...home,
  ...receipt,
  ...transfer,
  ...welcome,
};
