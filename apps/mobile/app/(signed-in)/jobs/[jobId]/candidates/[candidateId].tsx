export { CandidateScreen as default } from "@shortbell/app/screens/CandidateScreen";
