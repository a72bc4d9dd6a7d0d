export { GoalScreen as default } from '../../../../features/programme/money/goal-screen';
