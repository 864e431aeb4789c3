{% set schedule = dues.schedule %}
{% set hold = schedule.current_hold or schedule.pending_hold %}
{% call ui.section("Dues", [("Change membership", build_record_url("households", record.id, "change-membership"))] if dues.can_change else []) %}
  <div class="stack">
    {% if dues.is_in_arrears %}{{ ui.notice("Overdue dues block new bookings until they are paid.", "warning") }}{% endif %}
    {{ ui.detail_list([
      ("Next charge", dues.next_charge if schedule.is_billed else "Not billed"),
      ("Start date", dues.starts_on and dues.starts_on | date),
      ("Hold", hold and hold.starts_on | date ~ " to " ~ hold.ends_on | date),
      ("Next type", schedule.next_type_id and dues.types[schedule.next_type_id]),
      ("Last day", schedule.ends_on and schedule.ends_on | date),
    ] | selectattr(1) | list) }}
    {% if schedule.status == "active" and not schedule.next_period_on and context.has_permission(Permission.MANAGE_BRANCH) %}
      <div>{{ ui.button_link("Start billing", build_record_url("households", record.id, "start-billing")) }}</div>
    {% endif %}
  </div>
{% endcall %}
