import { signs as bleeding } from './bleeding.js';
import { signs as illness } from './illness.js';
import { signs as labour } from './labour.js';
import { signs as movements } from './movements.js';

export const pregnancySigns = [bleeding, movements, labour, illness].flat();
