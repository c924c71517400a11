import type { Control } from 'react-hook-form';

import type { ChildFormValues, NewChild } from '@/domain/schemas/child';

export type ChildFormControl = Control<ChildFormValues, unknown, NewChild>;
