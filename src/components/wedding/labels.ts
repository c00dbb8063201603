import { PARISHES } from '@/domain/parishes';

export const PARISH_OPTIONS = PARISHES.map((parish) => ({ value: parish, label: parish }));
