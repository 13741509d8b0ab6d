export { DeviceRemovedScreen as default } from '../../components/enrolment/DeviceRemovedScreen';
