{% extends "timetable/calendar.html" %}

{% block title %}{{ selected_date | date("EEEE, MMM d") }}{% endblock %}
{% block subtitle %}{% if selected_date in holiday_names %}{{ ui.tag(holiday_names[selected_date], "warning") }}{% endif %}{{ super() }}{% endblock %}

{% block grid %}
<div class="day-calendar" tabindex="0">
  <div class="calendar-hours" aria-hidden="true">
    {% for hour in hours %}<span>{{ hour % 12 or 12 }} {{ "AM" if hour < 12 else "PM" }}</span>{% endfor %}
  </div>
  {% for space, columns in columns_by_space.items() %}
  {% set column = columns[0] %}
  <section class="calendar-column" data-hours="{{ hours | length }}" data-tracks="{{ column.blocks | map(attribute='track_count') | max | default(0) }}">
    <h2>{{ space or "No room" }}{% if space and space.section_count > 1 %} <small>{{ space.section_count | section_count(space.section_unit) }}</small>{% endif %}</h2>
    <div class="calendar-slots">
      {% for block in column.closures %}
      <div class="calendar-closure" data-start="{{ block.minutes.start - hours.start * 60 }}" data-duration="{{ block.minutes | length }}" data-tracks="1"></div>
      {% endfor %}
      {% for block in column.blocks %}{% include "timetable/calendar_entry.html" %}{% endfor %}
    </div>
  </section>
  {% endfor %}
</div>
{% endblock %}
