export { PipelineScreen as default } from "@shortbell/app/screens/PipelineScreen";
