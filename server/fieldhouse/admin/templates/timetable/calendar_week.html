{% extends "timetable/calendar.html" %}

{% block title %}{{ days[0] | date("MMM d") }} – {{ days[-1] | date }}{% endblock %}

{% block grid %}
<div class="table" tabindex="0">
  <table class="week-calendar">
    <thead>
      <tr>
        <th scope="col">Space</th>
        {% for day in days %}
        <th scope="col">
          <a href="?{{ request.url.include_query_params(period='day', date=day).query }}" {% if day == today %}aria-current="date"{% endif %}>{{ day | date("EEE d") }}</a>
          {% if day in holiday_names %}<small>{{ holiday_names[day] }}</small>{% endif %}
        </th>
        {% endfor %}
      </tr>
    </thead>
    <tbody>
      {% for space, columns in columns_by_space.items() %}
      <tr>
        <th scope="row">{{ space or "No room" }}</th>
        {% for column in columns %}
        <td>
          {% if column.closures %}{{ ui.tag("Closure", "warning") }}{% endif %}
          {% for block in column.blocks %}{% include "timetable/calendar_entry.html" %}{% endfor %}
        </td>
        {% endfor %}
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% endblock %}
