export { RemoveRecorderScreen as default } from '../../../components/recorders/RemoveRecorderScreen';
