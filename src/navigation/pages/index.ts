import { ACCOUNT_PAGES, type AccountRoutes } from './accounts';
import { BILL_PAGES, type BillRoutes } from './bills';
import { FINDING_PAGES, type FindingRoutes } from './finding';
import { FORMULA_PAGES, type FormulaRoutes } from './formula';
import { TRANSACTION_PAGES, type TransactionRoutes } from './inbox';
import { STATEMENT_PAGES, type StatementRoutes } from './statements';
import { SUPPORT_PAGES, type SupportRoutes } from './support';

export type PageRoutes = AccountRoutes &
  FormulaRoutes &
  BillRoutes &
  FindingRoutes &
  TransactionRoutes &
  StatementRoutes &
  SupportRoutes;

export const PAGES = {
  ...ACCOUNT_PAGES,
  ...FORMULA_PAGES,
  ...BILL_PAGES,
  ...FINDING_PAGES,
  ...TRANSACTION_PAGES,
  ...STATEMENT_PAGES,
  ...SUPPORT_PAGES,
};
