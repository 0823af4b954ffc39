package hedge

type Handler struct{ Service *Service }
