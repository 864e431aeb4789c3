{% extends "preview_form.html" %}
{% import "timetable/parts.html" as parts %}

{% block subtitle %}You see everything it affects before anything is cancelled.{% endblock %}
{% block summary %}{{ parts.branch_chips(context) }}{% endblock %}

{% block preview %}
{% set outcomes = plan.impact.outcomes %}
{{ parts.totals([
  (outcomes | length, "Sessions and rentals"),
  (plan.household_count, "Households affected"),
  (plan.refund_cents | money, "To refund"),
]) }}
<input type="hidden" name="listed_keys" value="{{ outcomes | join(' ', attribute='id') }}">
<p class="prose">
  <strong>{{ plan.space_names.get(form.space_id.data) ~ " at " if form.space_id.data }}{{ context.get_selected_branch() }} closes.</strong>
  {{ "Each of these households and their instructors gets one message." if form.space_id.data else "These households and all staff get one message each. Your other members are told in the app." }} Uncheck anything that goes ahead, or that you will move.</p>
<div class="field">
{% if outcomes | length > 20 %}{{ parts.selection_buttons("selected_keys") }}{% endif %}
{% call(occurrence) ui.table(["Session", "When", "What happens", "People"], outcomes, "Nothing is scheduled in this time.", numeric=["People"]) %}
  {% set offering, outcome = occurrence.offering, outcomes[occurrence] %}
  <td>
    {% call parts.row_checkbox("selected_keys", occurrence.id, occurrence.id | string not in deselected_keys) %}
      <strong>{{ offering }}</strong><small>{{ [offering.kind | label, plan.space_names.get(occurrence.space_id)] | select | join(" · ") }}</small>
    {% endcall %}
  </td>
  <td class="nowrap">{{ parts.occurrence_day(occurrence) }}<small>{{ parts.time_range(occurrence) }}</small></td>
  <td>
    {% if outcome == "interrupted" %}{{ ui.tag("In progress, ends early", "warning") }}
    {% elif outcome == "occurrence_cancelled" %}{{ ui.tag("This meeting is cancelled", "warning") }}
    {% else %}{{ ui.tag("Cancelled and refunded" if offering.price_cents else "Cancelled", "danger") }}
    {% endif %}
  </td>
  <td class="numeric">{{ plan.person_counts[offering.id] }}</td>
{% endcall %}
</div>
{% endblock %}
