export { TrialMapScreen as default } from '../../../../components/map/TrialMapScreen';
