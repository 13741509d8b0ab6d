export { TrialListScreen as default } from '../../components/trials/TrialListScreen';
