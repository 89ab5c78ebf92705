import type { Translation } from '..';

export const today: Translation['today'] = {
  returnToToday: 'आजचा दिवस पाहा',
  progress_one: '/ {{count}} ग्राहक पूर्ण',
  progress_other: '/ {{count}} ग्राहक पूर्ण',
  litresNeeded: 'या फेरीला {{litres}} लागेल',
  litresRemaining: '{{litres}} द्यायचे',
  litresDelivered: '{{litres}} दिले',
  queue: 'संकलन',
  onRoute: 'या रूटवर',
  changeOrder: 'क्रम बदला',
  unsaved: 'सेव्ह झाले नाही',
  unsavedCount_one: 'लिहिलेली {{count}} नोंद सेव्ह झालेली नाही',
  unsavedCount_other: 'लिहिलेल्या {{count}} नोंदी सेव्ह झालेल्या नाहीत',
  status: {
    pending: 'अजून नोंद नाही',
    skipped: 'दूध नाही',
    away: '{{date}} पर्यंत खाडा',
    notScheduled: 'दुधाचा दिवस नाही',
  },
  noCustomers: {
    title: 'तुमचा पहिला ग्राहक जोडा',
    message: 'ज्यांना दूध विकता किंवा ज्यांच्याकडून दूध घेता, असे कोणीही. सुरुवातीला फक्त नाव पुरेसे आहे.',
  },
  emptyRoute: {
    title: 'या रूटवर कोणी नाही',
    message: 'इथे ग्राहक जोडा, किंवा दुसरा रूट अथवा वेळ निवडा.',
  },
};
