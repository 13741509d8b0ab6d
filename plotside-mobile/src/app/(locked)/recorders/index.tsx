export { RecorderSelectScreen as default } from '../../../components/recorders/RecorderSelectScreen';
