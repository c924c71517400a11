import type { Control } from 'react-hook-form';

import type { ChoreFormValues, ChoreInput } from '@/domain/schemas/chore';

export type ChoreFormControl = Control<ChoreFormValues, unknown, ChoreInput>;
