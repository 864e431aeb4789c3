{% import "fields.html" as fields %}
<form class="report-filters" action="{{ view.url }}" aria-label="Filters" novalidate>
  {% for field in form %}
  <div class="field">{{ field.label }}{{ fields.control(field) }}{{ fields.messages(field) }}</div>
  {% endfor %}
  <button class="button secondary">Apply</button>
  {% if view.periods %}
  <nav aria-label="Period">
    {% for period in view.periods %}
    {% set period_parameters = dict(parameters, **period.build_parameters(today)) %}
    <a href="{{ view.url }}?{{ period_parameters | urlencode }}" {% if period_parameters == parameters %}aria-current="true"{% endif %}>{{ period }}</a>
    {% endfor %}
  </nav>
  {% endif %}
</form>
