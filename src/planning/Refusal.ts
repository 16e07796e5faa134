/** Something the app declines to do. Its message is written for the user. */
export class Refusal extends Error {
  override name = 'Refusal';
}
