import { keepClearOfMidnight } from '../support/midnight';

beforeEach(() => keepClearOfMidnight(20_000));
