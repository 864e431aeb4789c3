{% import "ui.html" as ui %}
{% set person, visit, denial = check_in.person, check_in.visit, check_in.denial %}
{% set household = person.household %}
{% set is_own_branch = get_context(request).has_branch(household.branch_id) %}
{% set person_path = "/people/" ~ person.id %}
{% set denial_texts = {
  "on_hold": "Membership is on hold",
  "expired": "Membership has ended",
  "not_started": "Membership hasn't started yet",
} %}

<div class="result-card {{ 'admitted' if visit else 'denied' if denial else '' }}">
  {% if photo %}
  {{ ui.person_photo(person) }}
  {% else %}
  <span class="portrait" aria-hidden="true">{{ person.first_name[:1] }}{{ person.last_name[:1] }}</span>
  {% endif %}
  <div>
    <p class="result-status">
      {% if visit %}{{ ui.icon("check-circle") }}Checked in {{ visit.visited_at | local_time(branch.timezone) }}
      {% elif denial %}{{ ui.icon("close-circle") }}Not admitted
      {% else %}Not checked in{% endif %}
    </p>
    <h2>{{ person }}</h2>
    {% if denial %}<p class="result-reason">{{ denial_texts[denial] }}</p>{% endif %}
    <p>
      {{ household.membership_type }} ·
      {% if visit and visit.overridden_denial %}{{ visit.overridden_denial | label }}, admitted anyway ·
      {% elif not denial %}Active ·{% endif %}

      {% if previous_visit_time %}
        {% set day = get_local_date(previous_visit_time, branch.timezone) %}
        {% set day_count = (now.date() - day).days %}
        Last visit {{ ("today", "yesterday")[day_count] if day_count < 2 else day.strftime("%A") if day_count < 7 else day | date }}
      {% else %}
        No earlier visits
      {% endif %}
    </p>
  </div>
</div>

{% if alerts.overdue_cents %}
<div class="door-alert warning">
  {{ ui.icon("credit-card-outline") }}
  {% if is_own_branch %}
  <p><strong>{{ alerts.overdue_cents | money }} is overdue</strong> Since {{ alerts.overdue_since | date }}</p>
  <a href="{{ build_record_url('households', household.id, 'record-payment') }}">Take payment</a>
  {% else %}
  <p><strong>A balance is overdue</strong> They can pay in the app or at their own branch.</p>
  {% endif %}
</div>
{% endif %}
{% for title in alerts.unsigned_form_titles %}
<div class="door-alert warning">
  {{ ui.icon("clipboard-text-outline") }}
  <p><strong>{{ title }} is not signed</strong> They can sign it in the app, under My registrations.</p>
</div>
{% endfor %}

<div class="buttons">
  {% if visit %}
    {{ ui.post_button(request, "Undo check-in", build_check_in_url(branch.id, "/visits/" ~ visit.id ~ "/undo")) }}
  {% elif denial %}
    {{ ui.button_link("Admit anyway", build_check_in_url(branch.id, person_path ~ "/override"), "primary") }}
  {% else %}
    {{ ui.post_button(request, "Check in", build_check_in_url(branch.id, person_path), "primary") }}
  {% endif %}
  {% if is_own_branch %}{{ ui.button_link("Open household", build_record_url("households", household.id)) }}{% endif %}
</div>

{% if other_members %}
  {% with heading = "Also in this household", rows = other_members %}{% include "check_in/people.html" %}{% endwith %}
{% endif %}
