import { pressButton } from './interactions';

export async function chooseMenuItem(label) {
  await pressButton('Project menu');
  await pressButton(label);
}
