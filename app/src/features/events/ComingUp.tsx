export { ComingUp } from '../agenda/ComingUp';
