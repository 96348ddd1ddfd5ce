create table payslips (
  id uuid primary key default gen_random_uuid(),
  employee_id uuid not null references employees,
  period_month text not null check (period_month ~ '^[0-9]{4}-(0[1-9]|1[0-2])$'),
  -- No scale, so that nothing is rounded on the way in.
  net_pay numeric not null,
  currency text not null check (currency ~ '^[A-Z]{3}$'),
  -- Goes up when HR replaces the slip, which tells phones to download it again.
  version integer not null default 1,
  published_at timestamptz not null default now(),
  unique (employee_id, period_month)
);

create table private.payslip_files (
  payslip_id uuid primary key references payslips on delete cascade,
  pdf bytea not null
);

-- Reads 2027-01, 2027/1, 01.2027, or the date that a spreadsheet made of one.
create function private.read_month(typed text) returns text
language plpgsql immutable as $$
declare
  tidy text := translate(private.latin_digits(private.tidy(typed)), '/.– ', '---');
  parts text[] := regexp_match(
    regexp_replace(tidy, '^([0-9]{1,2})-([0-9]{4})$', '\2-\1'),
    '^(20[0-9]{2})-(0?[1-9]|1[0-2])(-(0?[1-9]|[12][0-9]|3[01]))?$');
begin
  if parts is null then
    raise check_violation using message = format('"%s" is not a month. Write it as YYYY-MM, such as 2027-01.', typed);
  end if;
  return parts[1] || '-' || lpad(parts[2], 2, '0');
end $$;

create function private.read_currency(typed text) returns text
language plpgsql immutable as $$
declare
  code text := upper(private.tidy(typed));
  iso_4217 constant text[] := regexp_split_to_array(
    'AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BGN BHD BIF BMD BND BOB BRL BSD BTN BWP BYN BZD CAD CDF
     CHF CLP CNY COP CRC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GNF GTQ GYD
     HKD HNL HTG HUF IDR ILS INR IQD IRR ISK JMD JOD JPY KES KGS KHR KMF KPW KRW KWD KYD KZT LAK LBP LKR LRD
     LSL LYD MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD OMR PAB PEN PGK
     PHP PKR PLN PYG QAR RON RSD RUB RWF SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SVC SYP SZL THB TJS
     TMT TND TOP TRY TTD TWD TZS UAH UGX USD UYU UZS VED VES VND VUV WST XAF XCD XCG XOF XPF YER ZAR ZMW ZWG',
    '\s+');
begin
  if code is null or code <> all (iso_4217) then
    raise check_violation using message = format('"%s" is not a currency. Give its three-letter code, such as IQD or USD.', typed);
  end if;
  return code;
end $$;

create function publish_payslip(email text, period_month text, net_pay numeric, currency text, pdf bytea)
returns uuid language plpgsql security definer set search_path = public, pg_temp as $$
declare
  owner uuid := private.employee_by_email(email);
  month text := private.read_month(period_month);
  code text := private.read_currency(currency);
  slip payslips;
begin
  if net_pay is null or not abs(net_pay) < 1e15 then
    raise check_violation using message = format('The net pay of %s is missing or is not an amount of money.', email);
  elsif min_scale(net_pay) > 3 then
    raise check_violation using message = format('The net pay of %s, %s, has more decimals than any currency. Round it as the payslip does.', email, net_pay);
  elsif pdf is null or substring(pdf for 5) <> '%PDF-'::bytea then
    raise check_violation using message = format('The file for %s is not a PDF. Pass the contents of the file, not its name.', email);
  elsif length(pdf) > 10 * 1024 * 1024 then
    raise check_violation using message = format('The PDF for %s is larger than 10 MB. Save a smaller copy.', email);
  end if;

  -- Running the same import again disturbs nobody.
  select p.* into slip
  from payslips p join private.payslip_files f on f.payslip_id = p.id
  where (p.employee_id, p.period_month, p.net_pay, p.currency, f.pdf)
      = (owner, month, publish_payslip.net_pay, code, publish_payslip.pdf);
  if found then
    return slip.id;
  end if;

  insert into payslips as p (employee_id, period_month, net_pay, currency)
  values (owner, month, net_pay, code)
  on conflict on constraint payslips_employee_id_period_month_key do update
    set net_pay = excluded.net_pay, currency = excluded.currency, version = p.version + 1, published_at = now()
  returning p.* into slip;

  insert into private.payslip_files (payslip_id, pdf) values (slip.id, pdf)
  on conflict (payslip_id) do update set pdf = excluded.pdf;

  insert into private.notifications (employee_id, ref_id, news)
  values (owner, slip.id, jsonb_build_object('kind', 'payslip_published', 'periodMonth', month, 'replaced', slip.version > 1));
  return slip.id;
end $$;

revoke all on function publish_payslip from public;
comment on function publish_payslip is
  'Publishes an employee''s payslip for a month (YYYY-MM) and notifies them. Publishing that month again replaces it.';
