// Globals that Hermes lacks: crypto.getRandomValues for ids and salts, TextDecoder for file readers.
import 'react-native-get-random-values';
import '@bacons/text-decoder/install';
