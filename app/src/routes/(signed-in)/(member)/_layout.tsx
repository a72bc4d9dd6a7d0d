export { MemberLayout as default } from '../../../features/shell/signed-in-layout';
