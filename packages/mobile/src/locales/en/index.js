import application from './application.json';
import bill from './bill.json';
import cashBook from './cashBook.json';
import common from './common.json';
import consortium from './consortium.json';
import forecast from './forecast.json';
import hedge from './hedge.json';
import home from './home.json';
import insurance from './insurance.json';
import investment from './investment.json';
import notifications from './notifications.json';
import onboarding from './onboarding.json';
import partners from './partners.json';
import profile from './profile.json';
import receipt from './receipt.json';
import receive from './receive.json';
import recovery from './recovery.json';
import statement from './statement.json';
import support from './support.json';
import transfer from './transfer.json';
import welcome from './welcome.json';

export const english = {
  ...application,
  ...bill,
  ...cashBook,
  ...common,
  ...consortium,
  ...forecast,
  ...hedge,
  ...home,
  ...insurance,
  ...investment,
  ...notifications,
  ...onboarding,
  ...partners,
  ...profile,
  ...receipt,
  ...receive,
  ...recovery,
  ...statement,
  ...support,
  ...transfer,
  ...welcome,
};
