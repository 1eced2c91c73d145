// Tailwind reads its config from the working directory, which is this one during an export.
export { default } from '../tailwind.config';
