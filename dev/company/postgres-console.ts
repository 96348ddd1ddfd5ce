import type { Pool } from 'pg';
import type { HrConsole } from './hr-console';

/** HR's console for PostgreSQL: the statements that HR would type. */
export function postgresConsole(pool: Pool): HrConsole {
  async function insert(table: string, row: object): Promise<string> {
    const { columns, places, values } = toColumns(row);
    const { rows } = await pool.query<{ id: string }>(
      `insert into ${table} (${columns}) values (${places}) returning id`,
      values,
    );
    return rows[0]!.id;
  }

  async function update(table: string, id: string, change: object) {
    const { columns, places, values } = toColumns(change);
    await pool.query(
      `update ${table} set (${columns}) = row(${places})
       where id = $${values.length + 1}`,
      [...values, id],
    );
  }

  return {
    addSite: site => insert('sites', site),

    updateSite: (id, change) => update('sites', id, change),

    async addEmployee({ siteIds = [], ...employee }) {
      const id = await insert('employees', employee);
      await pool.query(
        `insert into employee_sites (employee_id, site_id)
         select $1, unnest($2::uuid[])`,
        [id, siteIds],
      );
      return id;
    },

    updateEmployee: (id, change) => update('employees', id, change),

    async addShifts(shifts) {
      await pool.query(
        `insert into shift_assignments (employee_id, site_id, date, start_time, end_time)
         select * from json_to_recordset($1) as shift
           ("employeeId" uuid, "siteId" uuid, date date, "startTime" time, "endTime" time)`,
        [JSON.stringify(shifts)],
      );
    },

    async addHoliday(date, name) {
      await pool.query('insert into holidays (date, name) values ($1, $2)', [
        date,
        name,
      ]);
    },

    addLeaveType: type => insert('leave_types', type),

    async setBalance({
      employeeId,
      leaveTypeId,
      year,
      entitledDays,
      usedDays,
    }) {
      await pool.query(
        `insert into leave_balances (employee_id, leave_type_id, year, entitled_days, used_days)
         values ($1, $2, $3, $4, coalesce($5::numeric, 0))
         on conflict (employee_id, leave_type_id, year) do update
         set entitled_days = $4, used_days = coalesce($5, leave_balances.used_days)`,
        [employeeId, leaveTypeId, year, entitledDays, usedDays],
      );
    },

    async publishPayslip({ email, periodMonth, netPay, currency, pdf }) {
      await pool.query('select publish_payslip($1, $2, $3, $4, $5)', [
        email,
        periodMonth,
        netPay,
        currency,
        pdf,
      ]);
    },
  };
}

/** A row's given fields as snake-case columns, so that the rest keep their defaults. */
function toColumns(row: object) {
  const fields = Object.entries(row).filter(([, value]) => value !== undefined);
  return {
    columns: fields
      .map(([name]) => name.replace(/[A-Z]/g, '_$&').toLowerCase())
      .join(', '),
    places: fields.map((_, index) => `$${index + 1}`).join(', '),
    values: fields.map(([, value]): unknown => value),
  };
}
