export { VoiceScreen as default } from "@/components/text-to-speech/voice-screen";
