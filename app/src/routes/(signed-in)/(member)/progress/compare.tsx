export { CompareScreen as default } from '../../../../features/progress/compare-screen';
