import type { Translation } from '..';

export const today: Translation['today'] = {
  returnToToday: 'आज पर लौटें',
  progress_one: '/ {{count}} ग्राहक हो गया',
  progress_other: '/ {{count}} ग्राहक हो गए',
  litresNeeded: 'इस फेरे में {{litres}} लगेगा',
  litresRemaining: '{{litres}} देना बाकी',
  litresDelivered: '{{litres}} दूध दिया',
  queue: 'लाइन',
  onRoute: 'इस रूट पर',
  changeOrder: 'क्रम बदलें',
  unsaved: 'सेव नहीं हुआ',
  unsavedCount_one: '{{count}} लिखी हुई एंट्री सेव नहीं हुई',
  unsavedCount_other: '{{count}} लिखी हुई एंट्री सेव नहीं हुईं',
  status: {
    pending: 'एंट्री बाकी है',
    skipped: 'दूध नहीं',
    away: '{{date}} तक छुट्टी',
    notScheduled: 'दूध का दिन नहीं',
  },
  noCustomers: {
    title: 'पहला ग्राहक जोड़ें',
    message: 'जिसे आप दूध बेचते हैं या जिससे खरीदते हैं। शुरू करने के लिए नाम ही काफ़ी है।',
  },
  emptyRoute: {
    title: 'इस रूट पर कोई नहीं है',
    message: 'यहाँ ग्राहक जोड़ें, या दूसरा रूट या शिफ्ट चुनें।',
  },
};
