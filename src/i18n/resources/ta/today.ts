import type { Translation } from '..';

export const today: Translation['today'] = {
  returnToToday: 'இன்றைக்குத் திரும்பு',
  progress_one: '/ {{count}} நபருக்கு முடிந்தது',
  progress_other: '/ {{count}} பேருக்கு முடிந்தது',
  litresNeeded: 'இந்தச் சுற்றுக்கு {{litres}} தேவை',
  litresRemaining: '{{litres}} ஊற்ற வேண்டும்',
  litresDelivered: '{{litres}} ஊற்றியாகிவிட்டது',
  queue: 'வரிசை',
  onRoute: 'இந்த ரூட்டில்',
  changeOrder: 'வரிசை மாற்று',
  unsaved: 'சேமிக்கவில்லை',
  unsavedCount_one: 'எழுதிய {{count}} பதிவு சேமிக்கவில்லை',
  unsavedCount_other: 'எழுதிய {{count}} பதிவுகள் சேமிக்கவில்லை',
  status: {
    pending: 'இன்னும் பதியவில்லை',
    skipped: 'பால் இல்லை',
    away: '{{date}} வரை லீவு',
    notScheduled: 'பால் நாள் அல்ல',
  },
  noCustomers: {
    title: 'முதல் வாடிக்கையாளரைச் சேருங்கள்',
    message: 'உங்களிடம் பால் வாங்குபவர், அல்லது உங்களுக்குப் பால் விற்பவர். தொடங்கப் பெயர் மட்டும் போதும்.',
  },
  emptyRoute: {
    title: 'இந்த ரூட்டில் யாரும் இல்லை',
    message: 'இங்கே வாடிக்கையாளரைச் சேருங்கள், அல்லது வேறு ரூட்டையோ வேளையையோ தேர்வுசெய்யுங்கள்.',
  },
};
