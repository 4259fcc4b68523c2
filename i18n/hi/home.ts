import type { home as english } from '@/i18n/en/home'

export const home: typeof english = {
  firstFarm: 'अपना पहला खेत जोड़ें',
  wagesInExpense: 'इसमें मज़दूरी',
  savedIn: '{{season}} में सेव हुआ',
  payWorker: 'भुगतान',
  dues: 'मज़दूरों को देना',
  advances: 'एडवांस बाकी: {{amount}}',
  livestockNet: 'पशुओं से मुनाफ़ा',
  livestockLoss: 'पशुओं में घाटा',
  recent: 'हाल की एंट्री',
  noEntriesHint: 'पहली एंट्री के लिए ऊपर खर्च या आमदनी दबाएँ।',
  continue: 'आगे भरें',
  discard: 'मिटाएँ',
  discardTitle: 'भरा हुआ मिटा दें?',
  discardMessage: 'यह सेव नहीं हुआ था, और वापस नहीं आएगा।',
  editDraftTitle: 'यह एंट्री सेव है, पर इसमें किया बदलाव सेव नहीं हुआ',
  discardEditMessage: 'सिर्फ़ बदलाव मिटेगा। सेव की हुई एंट्री वैसी ही रहेगी।',
  discarded: 'मिटा दिया',
  wrongDateTitle: 'फ़ोन की तारीख गलत लग रही है',
  wrongDateMessage:
    'आपकी एंट्री {{latest}} तक हैं, पर फ़ोन में तारीख {{today}} है। हर एंट्री गिनी जा रही है, पर तनख़्वाह फ़ोन की तारीख तक ही बनती है। फ़ोन की सेटिंग में तारीख देख लें। वह सही हो, तो “आज के बाद की तारीख” वाली एंट्री सुधारें।',
}
