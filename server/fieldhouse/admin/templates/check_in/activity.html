{% import "ui.html" as ui %}
<section>
  <h2>Just now</h2>
  <ul class="door-list">
    {% for visit in latest_visits %}
    <li>
      <div>
        <strong>{% if visit.guest_name %}Day pass: {% endif %}{{ visit.visitor_name }}</strong>
        {% if visit.overridden_denial %}{{ ui.tag(visit.overridden_denial | label, "danger") }}{% endif %}
      </div>
      <span class="numeric">{{ visit.visited_at | local_time(branch.timezone) }}</span>
      {% if not visit.invoice_id or get_context(request).has_permission(Permission.ISSUE_REFUNDS) %}
      <a href="{{ build_check_in_url(branch.id, '/visits/' ~ visit.id ~ '/undo') }}" aria-label="Undo check-in of {{ visit.visitor_name }}">Undo</a>
      {% endif %}
    </li>
    {% else %}
    <li class="empty-text">Nobody has checked in today.</li>
    {% endfor %}
  </ul>
</section>

{% if counts_by_hour %}
{% set max_count = counts_by_hour.values() | max %}
<section>
  <h2>Visits by hour</h2>
  <ol class="hour-chart">
    {% for hour in range(counts_by_hour | min, now.hour + 1) %}
    {% set count = counts_by_hour.get(hour, 0) %}
    <li>
      <svg viewBox="0 0 1 {{ max_count }}" preserveAspectRatio="none" role="img" aria-label="Visits from {{ hour }}:00: {{ count }}">
        <rect y="{{ max_count - count }}" width="1" height="{{ count }}"><title>{{ count }}</title></rect>
      </svg>
      <small aria-hidden="true">{{ hour % 12 or 12 }}</small>
    </li>
    {% endfor %}
  </ol>
</section>
{% endif %}
