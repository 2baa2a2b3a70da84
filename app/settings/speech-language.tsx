export { SpeechLanguageScreen as default } from "@/components/dictation/speech-language-screen";
