-- What a database console shows HR beside each name.

comment on table employees is 'Everyone who may use the app. Add people with add_employee; end their access with deactivate_employee.';
comment on table sites is 'Places of work. Clocking in or out needs the phone to be inside the circle.';
comment on table employee_sites is 'Where each employee may clock in. Add rows with give_site.';
comment on table shift_assignments is 'The rota, a row for each shift. A split shift is two rows. Fill it with assign_shifts.';
comment on table holidays is 'Days that cost no leave, on which nobody is late or absent. Add one with declare_holiday.';
comment on table leave_types is 'The kinds of leave that employees can ask for, once they have a balance.';
comment on table leave_balances is 'Days of leave for each employee, type and year. The balances view is easier to read.';
comment on table time_zones is 'The names that employees.timezone accepts.';
comment on table employee_file is 'Load a CSV file of employees here with \copy. Headings: name, email, timezone; optional sites, manager, is manager.';
comment on table shift_file is 'Load a CSV file of shifts here with \copy. Headings: email, site, date, start, end.';
comment on table balance_file is 'Load a CSV file of balances here with \copy. Headings: email, leave type, year, entitled; optional used.';
comment on table payslips is 'Published payslips. Add or replace one with publish_payslip.';
comment on table leave_requests is 'Leave that employees asked for. The request_log view is easier to read.';
comment on table general_requests is 'All other requests. The request_log view is easier to read.';
comment on table punches is 'Every punch as it arrived. Nobody can change one. HR reads them in punch_log.';
comment on table punch_reviews is 'HR''s latest word on a punch, from accept_punch or set_aside_punch.';
comment on table withdrawn_punches is 'Punches that an approved correction removed from the count.';
comment on table segments is 'Each stretch from a clock-in to its clock-out, as the server worked it out. The timesheets add these up.';
comment on table closed_months is 'Months that close_month has stored as paid.';
comment on table paid_timesheets is 'What each payroll paid. It never changes. Export it with payroll.';
comment on table commands is 'Jobs that HR sent to the server, and what came of each.';
comment on table audit_trail is 'Who changed which set-up row or decided what. It never changes.';

comment on view daily_timesheet is 'Each employee''s minutes for each day. Worked plus held is the total that the app shows.';
comment on view monthly_timesheet is 'Each employee''s minutes for each month, as they stand now. Ask for one month, as in month = ''2027-01''.';
comment on view adjustments is 'What has changed in closed months and is still to be paid. The next close_month takes it in.';
comment on view review_list is 'Punches in doubt. Answer each with accept_punch, set_aside_punch or correct_day.';
comment on view punch_log is 'Every punch, in the employee''s own time.';
comment on view punch_photos is 'The photo of each flagged, rejected or failed punch, beside the enrolled one.';
comment on view shared_faces is 'Employees whose enrolled faces match. Answer with reset_face, or accept_shared_face for twins.';
comment on view balances is 'Days of leave for each employee, type and year.';
comment on view request_log is 'Every leave request and other request.';
comment on view waiting_requests is 'Requests that wait for a decision. HR can decide any of them with decide_request.';
comment on view request_photos is 'Photos of notes and receipts that came with requests.';

comment on routine add_employee is 'Adds an employee at a site.';
comment on routine give_site is 'Lets employees clock in at one more site. Separate addresses with commas.';
comment on routine assign_shifts is 'Gives employees a shift on some weekdays (Sun-Thu) between two dates (YYYY-MM-DD).';
comment on routine declare_holiday is 'Makes a date (YYYY-MM-DD) a holiday for everyone, or renames it.';
comment on routine open_leave_year is 'Gives every active employee a balance for a year, and moves unused days into it from the year before, up to a limit.';
comment on routine withdraw_payslip is 'Takes back an employee''s payslip for a month (YYYY-MM), such as one given to the wrong person.';
comment on routine deactivate_employee is 'Signs a leaver out everywhere and removes their future shifts. Their history stays.';
comment on routine reset_face is 'Forgets an employee''s enrolled face, so that they enroll again.';
comment on routine erase_face_and_location is 'Erases an employee''s face, punch photos and positions for good. Their hours stay.';
comment on routine accept_shared_face is 'Says that two matching faces are two people.';
comment on routine uploaded_file is 'Gives the contents of a file that \lo_import uploaded, and discards the upload.';
comment on routine decide_request is 'Use with CALL. Decides a pending request: approved, or rejected with a comment.';
comment on routine undo_leave is 'Use with CALL. Cancels approved leave and gives the days back.';
comment on routine accept_punch is 'Use with CALL. Lets a punch in doubt earn its time.';
comment on routine set_aside_punch is 'Use with CALL. Makes a punch earn nothing.';
comment on routine correct_day is 'Use with CALL. Adds times (in 08:00, out 17:00) to a day and removes punches from its count.';
comment on routine close_month is 'Stores a month''s timesheet as paid, with the adjustments to earlier months. It cannot be undone.';
comment on routine payroll is 'A closed month''s payroll, ready to export as CSV.';
comment on routine as_cell is 'Makes text safe to export: a spreadsheet will not run it as a formula.';
comment on routine run_command is 'Used by the procedures that need the server.';
comment on routine queue_command is 'Used by run_command.';

-- A column name means the same everywhere, unless it is listed with its table.
do $$
declare
  meanings constant jsonb := $json${
    "id": "Identifies the row. It is filled in for you.",
    "employee_id": "The employee, as in employees.id.",
    "employee": "The employee's name.",
    "email": "The work address that the employee signs in with.",
    "manager_id": "The employee's manager, as in employees.id. With none, HR decides their requests.",
    "is_manager": "Gives the Team screens. Without it, HR decides the requests of this person's reports.",
    "active": "False for a leaver, who is signed out at once.",
    "language": "en, ar or ckb, for mail. The employee sets it in the app.",
    "auth_subject": "Set by the server at the first sign-in.",
    "created_at": "When the row was made.",
    "timezone": "The employee's time zone at the time. It is filled in for you.",
    "employees.timezone": "A name from time_zones, such as Asia/Baghdad. Changing it moves no past day.",
    "name": "The name that people see.",
    "holidays.name": "By language, like {\"en\": \"Newroz\", \"ckb\": \"نەورۆز\"}.",
    "leave_types.name": "By language, like {\"en\": \"Annual\", \"ar\": \"سنوية\"}.",
    "commands.name": "The procedure that was called.",
    "lat": "Latitude in degrees, such as 36.1911.",
    "lng": "Longitude in degrees, such as 44.0092.",
    "radius_m": "From 50 to 1000 metres.",
    "accuracy_m": "How far off the position may be, in metres.",
    "site_id": "The site, as in sites.id.",
    "site": "The site whose circle held the punch.",
    "date": "The date in the employee's time zone. A night shift belongs to the day it starts.",
    "time": "The time in the employee's time zone.",
    "start_time": "In the employee's time zone.",
    "end_time": "When not after start_time, the shift ends the next day.",
    "starts_at": "The exact start. It is filled in for you.",
    "ends_at": "The exact end. It is filled in for you.",
    "allow_half_day": "Whether half a day can be asked for.",
    "leave_type_id": "The leave type, as in leave_types.id.",
    "leave_type": "The leave type's name.",
    "year": "The calendar year.",
    "entitled_days": "Days for the year, carry-over included.",
    "used_days": "Days taken. Approving leave adds to it.",
    "carried_days": "How many of the entitled days open_leave_year moved here from the year before.",
    "pending_days": "Days in requests that wait.",
    "remaining_days": "Entitled less used.",
    "line": "One line of the file. The table is emptied after each load.",
    "period_month": "YYYY-MM.",
    "net_pay": "Exactly as published.",
    "currency": "A three-letter code, such as IQD.",
    "version": "Goes up each time the slip is replaced.",
    "published_at": "When this version was published.",
    "start_date": "The first day of leave.",
    "end_date": "The last day of leave.",
    "half_day": "Half a day is asked for.",
    "days": "The days that the request costs.",
    "charged_dates": "The working days in the range when the request was made.",
    "reason": "What the employee wrote.",
    "details": "What the employee wrote.",
    "title": "The request's title.",
    "summary": "What is asked for.",
    "type": "The kind of request.",
    "kind": "in, out, break_start or break_end.",
    "request_log.kind": "leave, or the type of another request.",
    "waiting_requests.kind": "leave, or the type of another request.",
    "for_date": "The day that the request is about.",
    "correction": "The times to add and the punches to remove.",
    "attachment_id": "Set when request_photos has a photo for it.",
    "has_photo": "Whether request_photos has a photo for it.",
    "photo": "A JPEG picture.",
    "reference_photo": "The JPEG picture that the employee enrolled with.",
    "status": "pending, approved, rejected or cancelled.",
    "segments.status": "counted, open, unfinished, awaiting_approval or excluded. Only counted earns time.",
    "commands.status": "waiting, done or refused.",
    "decider_id": "The manager who decided. Empty when HR did.",
    "decider": "Who decided, or who is to decide.",
    "comment": "What the decider wrote.",
    "decided_at": "When it was decided or cancelled.",
    "request_id": "The request, for decide_request and undo_leave.",
    "punch_id": "The punch, for accept_punch, set_aside_punch and correct_day.",
    "device_time": "When the punch was made, by the phone's clock.",
    "face_status": "matched or rejected. A proposed punch has no photo and stays pending.",
    "place_fault": "Why the position was refused, if it was.",
    "created_offline": "The phone had no connection at the time.",
    "made_offline": "The phone had no connection at the time.",
    "received_at": "When the punch reached the server.",
    "flags": "Reasons for HR to look at the punch.",
    "evidence": "What the phone knew of its own clock and position.",
    "proposed_at": "When a correction proposed the punch.",
    "proposal": "For a punch that a correction adds, that request's status.",
    "doubts": "What was wrong or unusual about the punch.",
    "reasons": "Why the punch is listed.",
    "settled": "How the doubt was answered, if it was.",
    "outcome": "accepted or set_aside.",
    "commands.outcome": "What the server did, or why it refused.",
    "reviewed_by": "The database user who reviewed it.",
    "reviewed_at": "When it was reviewed.",
    "note": "What HR wrote.",
    "in_punch_id": "The clock-in.",
    "out_punch_id": "The clock-out, if there is one.",
    "minutes": "From clock-in to clock-out, less breaks.",
    "held": "One of its punches has a flag that HR has not answered.",
    "overlong": "It lasted more than 16 hours.",
    "month": "YYYY-MM.",
    "paid_with": "The payroll that paid this row. When it differs from month, the row is an adjustment.",
    "closed_by": "The database user who closed it.",
    "closed_at": "When it was closed.",
    "scheduled_minutes": "The length of the shifts on the rota, holidays and leave included.",
    "worked_minutes": "Minutes to pay: work less breaks, without what is held.",
    "held_minutes": "Work that waits for HR's answer in review_list.",
    "break_minutes": "Unpaid breaks.",
    "late_minutes": "From a shift's start to the clock-in, when that is more than 5 minutes.",
    "absent_minutes": "The length of finished shifts with no counted work, holidays and leave aside.",
    "leave_days": "Days of approved leave.",
    "unfinished": "A clock-in has no clock-out, and so earns nothing.",
    "unfinished_days": "Days on which a clock-in has no clock-out.",
    "pending_corrections": "Corrections that wait for a decision.",
    "corrected": "An approved correction changed the day.",
    "arguments": "What the procedure was called with.",
    "requested_by": "The database user who called it.",
    "requested_at": "When it was called.",
    "at": "When it happened.",
    "who": "A database user, or the address of someone who acted in the app.",
    "action": "What was done.",
    "subject": "The table or thing that it was done to.",
    "before": "The row before.",
    "after": "The row after.",
    "other_employee": "The second employee's name.",
    "other_email": "The second employee's address.",
    "found_at": "When the match was found."
  }$json$;
  col record;
begin
  for col in
    select relname, attname from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = 'public'::regnamespace and relkind in ('r', 'v') and attnum > 0
  loop
    execute format('comment on column %I.%I is %L', col.relname, col.attname,
      coalesce(meanings ->> (col.relname || '.' || col.attname), meanings ->> col.attname::text));
  end loop;
end $$;
