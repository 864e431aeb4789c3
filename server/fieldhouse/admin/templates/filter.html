{% set selected_value = filter.get_value(request.query_params) %}
{% if options %}
<nav class="chips" aria-label="{{ filter.title }}">
  {% for value, label in options.items() %}
  {% set url = request.url.remove_query_params("page").include_query_params(**{filter.parameter_name: value}) %}
  <a href="?{{ url.query }}" {% if value == selected_value %}aria-current="true"{% endif %}>{{ label }}</a>
  {% endfor %}
</nav>
{% endif %}
