export { AddRecorderScreen as default } from '../../../components/recorders/AddRecorderScreen';
