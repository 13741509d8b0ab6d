export { ScoringMapScreen as default } from '../../../../components/scoring/ScoringMapScreen';
