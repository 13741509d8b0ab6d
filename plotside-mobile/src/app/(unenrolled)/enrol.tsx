export { EnrolmentScreen as default } from '../../components/enrolment/EnrolmentScreen';
