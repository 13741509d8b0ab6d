export { PositionCheckScreen as default } from '../../../../components/position/PositionCheckScreen';
