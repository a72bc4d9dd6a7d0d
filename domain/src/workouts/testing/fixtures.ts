/** A bench press, with three sets of 60 kg × 8 by default. */
export function buildExercise({ setCount = 3, reps = 8, loadKg = 60 } = {}) {
  return {
    exerciseId: 'Barbell_Bench_Press_-_Medium_Grip',
    name: { es: 'Press de banca con barra', en: 'Barbell bench press' },
    muscleGroup: 'chest',
    sets: Array.from({ length: setCount }, () => ({ reps, loadKg })),
  };
}
