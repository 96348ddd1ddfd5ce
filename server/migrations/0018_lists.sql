create view private.named_leave_types as
select id, coalesce(name ->> 'en', name ->> 'ar', name ->> 'ckb') as name from leave_types;

create view balances as
select e.name as employee, e.email, t.name as leave_type, b.year, b.entitled_days, b.used_days,
  (
    select coalesce(sum(case when half_day then 0.5 else 1 end), 0)::numeric(5, 2)
    from leave_requests r, unnest(charged_dates) charged
    where (r.employee_id, r.leave_type_id, r.status) = (e.id, t.id, 'pending') and extract(year from charged) = b.year
  ) as pending_days,
  b.entitled_days - b.used_days as remaining_days,
  e.id as employee_id, e.manager_id, b.leave_type_id
from employees e
-- The order keeps this a look-up, where a plain join would read everyone's.
cross join lateral (select * from leave_balances where employee_id = e.id order by leave_type_id, year) b
join private.named_leave_types t on t.id = b.leave_type_id;

create view request_log as
select r.id as request_id, e.name as employee, e.email, r.kind, r.summary, r.details, r.status,
  case
    when r.status = 'pending' then coalesce((select name from employees where id = e.manager_id and active and is_manager), 'HR')
    when r.status <> 'cancelled' then coalesce((select name from employees where id = r.decider_id), 'HR')
  end as decider,
  r.comment, r.attachment_id is not null as has_photo, r.created_at, r.decided_at, e.id as employee_id, e.manager_id
from employees e,
lateral (
  select l.id, 'leave' as kind, format('%s, %s to %s, days: %s', t.name, start_date, end_date, trim_scale(days)) as summary,
    reason as details, status, decider_id, comment, attachment_id, created_at, decided_at
  from leave_requests l join private.named_leave_types t on t.id = l.leave_type_id
  where employee_id = e.id
  union all
  select g.id, type,
    concat_ws('; ', title, for_date,
      'add ' || (
        select string_agg(kind || to_char(device_time at time zone timezone, ' YYYY-MM-DD HH24:MI'), ', ' order by device_time)
        from punches where request_id = g.id),
      'remove ' || (
        select string_agg(kind || to_char(device_time at time zone timezone, ' YYYY-MM-DD HH24:MI'), ', ' order by device_time)
        from punches where id = any (array(select jsonb_array_elements_text(g.correction -> 'setAside')::uuid)))),
    details, status, decider_id, comment, attachment_id, created_at, decided_at
  from general_requests g
  where employee_id = e.id
) r;

create view waiting_requests as
select request_id, employee, email, kind, summary, details, decider, has_photo, created_at, employee_id, manager_id
from request_log where status = 'pending';

create view request_photos with (security_barrier) as
select r.id as request_id, a.photo
from (select id, attachment_id from leave_requests union all select id, attachment_id from general_requests) r
join private.attachments a on a.id = r.attachment_id;

create view punch_log as
select p.id as punch_id, e.name as employee, e.email, p.date,
  to_char(p.device_time at time zone p.timezone, 'HH24:MI') as time, p.kind,
  (select name from sites where id = p.site_id) as site,
  concat_ws(' ',
    case p.face_status when 'rejected' then 'The face did not match.' end,
    case p.place_fault
      when 'outside_site' then 'It was made outside every site.'
      when 'location_imprecise' then 'The position was too imprecise.'
    end,
    (
      select string_agg(case flag
        when 'mocked_position' then 'An app on the phone faked the position.'
        when 'clock_changed' then 'The phone''s clock was changed.'
        when 'future_time' then 'Its time was still in the future when it arrived.'
        when 'late_upload' then 'It arrived more than 72 hours late.'
        when 'photo_reused' then 'The same photo was used before.'
        when 'impossible_travel' then 'It is too far from the punch next to it for the time between them.'
        else flag
      end, ' ')
      from unnest(p.flags) flag
    )
  ) as doubts,
  case
    when w.punch_id is not null then 'removed by a correction'
    when r.outcome is not null then replace(r.outcome, '_', ' ') || ' by ' || r.reviewed_by
  end as settled,
  (select status from general_requests where id = p.request_id) as proposal,
  p.created_offline as made_offline, p.received_at, p.employee_id, e.manager_id
from punches p
join employees e on e.id = p.employee_id
left join punch_reviews r on r.punch_id = p.id
left join withdrawn_punches w on w.punch_id = p.id;

create view review_list as
select p.punch_id, e.name as employee, e.email, doubt.date, p.time, p.kind, p.site,
  btrim(concat_ws(' ', p.doubts, doubt.reasons)) as reasons, p.made_offline, p.received_at, e.id as employee_id, e.manager_id
from employees e,
lateral (
  select punch_id, date, string_agg(reason, ' ') as reasons
  from (
    select id as punch_id, date, null as reason from punches
    where employee_id = e.id and (flags <> '{}' or face_status = 'rejected' or place_fault is not null)
    union all
    select stray, (select date from punches where id = stray), 'There is no punch for it to pair with.'
    from private.days, unnest(stray_punch_ids) stray
    where employee_id = e.id and stray_punch_ids <> '{}'
    union all
    select in_punch_id, date, 'No clock-out followed it.' from private.reviewed_segments
    where employee_id = e.id and unfinished
    union all
    select out_punch_id, (select date from punches where id = out_punch_id), 'It ended more than 16 hours of work.'
    from segments where employee_id = e.id and overlong and status = 'counted'
    union all
    select s.in_punch_id, l.date, 'It began work on a full day of leave.'
    from private.leave_days l,
      lateral (select in_punch_id from private.reviewed_segments where (employee_id, date) = (e.id, l.date) and on_leave offset 0) s
    where l.employee_id = e.id
  ) doubts
  group by punch_id, date
) doubt,
-- `offset 0` keeps this a look-up by id, however many doubts the planner expects.
lateral (select * from punch_log where punch_id = doubt.punch_id offset 0) p
where p.settled is null;

create view punch_photos with (security_barrier) as
select p.id as punch_id, taken.photo, reference.photo as reference_photo
from punches p
join private.punch_photos taken on (taken.employee_id, taken.punch_id) = (p.employee_id, p.id)
left join private.face_references reference on reference.employee_id = p.employee_id
where p.flags <> '{}' or p.face_status = 'rejected' or p.place_fault is not null;

create view shared_faces as
select one.name as employee, one.email, other.name as other_employee, other.email as other_email, found_at
from private.shared_faces
join employees one on one.id = employee_id
join employees other on other.id = other_employee_id
where accepted_at is null and one.email < other.email;
