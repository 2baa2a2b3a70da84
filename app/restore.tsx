export { RestoreScreen as default } from "@/components/backup/restore-screen";
