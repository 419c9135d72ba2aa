import { LONG_TEXT_ACCOUNT } from '../longText';
import { EXPIRED_ACCOUNT } from '../trialAccounts';

function openAgenda({ navigate }) {
  return navigate('Tabs', { screen: 'Agenda' });
}

export default [
  { name: 'agenda', prepare: openAgenda },
  {
    name: 'agenda-free-day',
    async prepare(phone) {
      await openAgenda(phone);
      await phone.tap(phone.getButton('Thursday 14 January'));
    },
  },
  {
    name: 'agenda-next-week',
    async prepare(phone) {
      await openAgenda(phone);
      await phone.swipe(phone.getButton('Saturday 16 January'), { dx: -160 });
    },
  },
  {
    name: 'agenda-scrolled',
    async prepare(phone) {
      await openAgenda(phone);
      await phone.swipe({ x: 160, y: 460 }, { dy: -280 });
    },
  },
  { name: 'agenda-long-text', account: LONG_TEXT_ACCOUNT, prepare: openAgenda },
  { name: 'agenda-read-only', account: EXPIRED_ACCOUNT, prepare: openAgenda },
  { name: 'agenda-empty', account: { hasSampleData: false }, prepare: openAgenda },
];
