import bcrypt from 'bcryptjs';

export const hash = ({ secret, cost }: { secret: string; cost: number }): string => bcrypt.hashSync(secret, cost);

export const compare = ({ secret, stored }: { secret: string; stored: string }): boolean =>
  bcrypt.compareSync(secret, stored);
