import type { Translation } from '..';

export const queue: Translation['queue'] = {
  title: 'விவசாயிகள் வரிசை',
  farmers: 'விவசாயிகள்',
  number: 'எண்',
  typeNumber: 'விவசாயியின் எண்ணை எழுதுங்கள்',
  unknownNumber: 'இந்த எண்ணில் விவசாயி இல்லை',
  findFarmer: 'விவசாயியைத் தேடு',
  alreadyRecorded: 'ஏற்கனவே {{litres}}',
  usually: 'வழக்கம் {{value}}',
  saved: '{{name}} கணக்கில் சேமிக்கப்பட்டது',
  pending: 'இன்னும் வராதவர்கள்',
  allRecorded: 'எல்லா விவசாயிகளும் வந்துவிட்டனர்.',
  latestEntries: 'சமீபப் பதிவுகள்',
  empty: {
    title: 'இன்னும் விவசாயி இல்லை',
    message: 'ஒவ்வொருவரையும் “விவசாயி” வகையில் சேருங்கள். பிறகு அவரது எண்ணை வைத்து இங்கே பாலைப் பதியலாம்.',
    action: 'விவசாயியைச் சேர்',
  },
};
